/** What the lived-in account typed, long enough to strain a small screen. */
export const NAMES = {
  user: "Marie-Ange Akissi Kouadio-N’Guessan",
  guest: "Jean-Baptiste Ouattara de La Rochefoucauld",
  pest: "Brice Gnahoré",
  relative: "Tantie Affoué de Yamoussoukro",
  home: "Grande villa familiale avec piscine et vue sur la lagune Ébrié",
  calendar: "Agenda de la conciergerie",
  message: "Merci beaucoup, à très vite !",
  question: "Le compteur refuse le code, que dois-je faire ?",
};
