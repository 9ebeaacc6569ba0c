import express, { type Router } from "express";
import { defineTexts } from "@/contract/language";
import { html } from "@/contract/rules/html";
import { isNotificationRoute } from "@/contract/rules/routes";
import { languageOf } from "@/server/platform/api-router";
import type { Settings } from "@/server/platform/platform.interface";
import { notFound } from "@/server/platform/refusal";
import { renderPage } from "@/server/platform/web-page";

const OPEN_APP = "/open-app";

const texts = defineTexts({
  fr: {
    title: "Retour à l’application",
    body: "Le résultat de votre paiement s’affiche dans Somogo.",
    open: "Ouvrir Somogo",
  },
  en: {
    title: "Back to the app",
    body: "The result of your payment shows in Somogo.",
    open: "Open Somogo",
  },
});

/** Providers take only https addresses, so a phone returns through a page of ours. */
export function returnUrlFor(
  settings: Settings,
  returnTo: "web" | "app",
  route: string,
): string {
  return returnTo === "app"
    ? `${settings.publicUrl}${OPEN_APP}${route}`
    : `${settings.appUrl}${route}`;
}

export function returnPage(): Router {
  return express.Router().get(`${OPEN_APP}/*route`, (request, response) => {
    const route = request.path.slice(OPEN_APP.length);
    if (!isNotificationRoute(route)) throw notFound();
    const language = languageOf(request);
    const t = texts[language];
    const link = `somogo:/${route}`;
    response.send(
      renderPage({
        language,
        title: t.title,
        head: html`<meta http-equiv="refresh" content="0;url=${link}" />`,
        body: html`<p>${t.body}</p>
          <a class="button" href="${link}">${t.open}</a>`,
      }),
    );
  });
}
