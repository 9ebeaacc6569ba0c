import sharp from "sharp";
import { API_BASE } from "@/contract/endpoint";
import { ok } from "./api-client";
import type { TestServer, TestUser } from "./test-server";

export const plainPicture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "#f97316" } });

export async function upload(
  server: TestServer,
  user: TestUser,
  kind: "photos" | "videos",
  parts: Record<string, Buffer>,
) {
  const body = new FormData();
  for (const [name, bytes] of Object.entries(parts))
    body.append(name, new Blob([new Uint8Array(bytes)]), "picked.jpg");
  const response = await fetch(`${server.url}${API_BASE}/media/${kind}`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${(await user.freshTokens()).accessToken}`,
    },
    body,
  });
  return { status: response.status, body: await response.json() };
}

export const uploadPhoto = async (server: TestServer, user: TestUser) =>
  ok(
    upload(server, user, "photos", {
      file: await plainPicture().jpeg().toBuffer(),
    }),
  );
