// A rough sketch of the coast and Abidjan's lagoon. x is the longitude and y the negated latitude, in thousandths of a degree.

const SEA =
  "M-8000-4350L-6636-4735L-5021-5125L-4415-5195L-4010-5245L-3930-5248L-3739-5192L-3450-5150L-3291-5122L-2000-4750V0H-8000Z";
const LAGOONS = [
  "M-4500-5262Q-4250-5300-4100-5300L-4045-5304Q-4034-5318-4040-5346Q-4028-5338-4025-5316L-4012-5314Q-4009-5326-4016-5338Q-4004-5322-3985-5321T-3945-5322Q-3900-5330-3800-5305L-3810-5280Q-3900-5290-3930-5280Q-3945-5315-3975-5314T-4020-5308Q-4030-5295-4008-5280T-3950-5276L-3952-5268L-4012-5268L-4004-5240H-4010L-4030-5272Q-4250-5268-4500-5245Z",
  "M-3800-5300L-3745-5215L-3715-5204L-3718-5198L-3765-5206L-3812-5285Z",
  "M-3450-5164L-3300-5141L-3220-5200L-3150-5140L-3290-5134L-3450-5158Z",
].join("");
const ROADS = [
  "M-4020-5325Q-4015-5300-3985-5292T-3940-5256Q-3840-5236-3739-5213T-3291-5129",
  "M-4020-5325L-4020-5360L-4016-5416L-4052-5495",
  "M-3885-5356Q-3950-5368-3985-5354T-4080-5356Q-4400-5500-5277-6821L-5030-7694",
  "M-3985-5292L-3981-5335L-3990-5400L-4016-5416",
  "M-4080-5356L-4078-5310M-5330-6812L-5220-6830",
].join("");

export const MAP_UNITS = 1000;

export const MAP_LABELS = [
  { name: "PLATEAU", lat: 5.331, lng: -4.024 },
  { name: "COCODY", lat: 5.372, lng: -3.975 },
  { name: "YOPOUGON", lat: 5.325, lng: -4.075 },
  { name: "ABOBO", lat: 5.42, lng: -4.016 },
  { name: "KOUMASSI", lat: 5.297, lng: -3.95 },
  { name: "PORT-BOUËT", lat: 5.259, lng: -3.97 },
  { name: "GRAND-BASSAM", lat: 5.218, lng: -3.735 },
  { name: "ASSINIE", lat: 5.146, lng: -3.305 },
  { name: "YAMOUSSOUKRO", lat: 6.828, lng: -5.277 },
];

export function drawMap([x, y, width, height]: [
  number,
  number,
  number,
  number,
]): string {
  const line = width / 160;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">
    <pattern id="streets" width="9" height="6" patternUnits="userSpaceOnUse" patternTransform="rotate(-18)">
      <path d="M0 3H9M4 0V6" stroke="#2f3b4e" stroke-width="${Math.min(line / 2, 0.6)}"/>
    </pattern>
    <path d="M${x} ${y}h${width}v${height}h${-width}Z" fill="#222c3c"/>
    <path d="M${x} ${y}h${width}v${height}h${-width}Z" fill="url(#streets)"/>
    <ellipse cx="-4054" cy="-5390" rx="24" ry="28" fill="#1f3d35"/>
    <path d="${SEA}" fill="#12385a"/><path d="${LAGOONS}" fill="#12385a"/>
    <path d="${ROADS}" fill="none" stroke="#55627a" stroke-width="${line}" stroke-linejoin="round"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
