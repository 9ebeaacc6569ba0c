import type { Request, Response } from "express";
import type { Role } from "@/contract/api/users.contract";
import type { Endpoint, InputOf, OutputOf } from "@/contract/endpoint";
import type { Language } from "@/contract/language";

/** The signed-in user as the database has them now. */
export interface Caller {
  id: string;
  sessionId: string;
  role: Role;
  language: Language;
}

/** An idempotency key, with a hash of the request to which it is bound. */
export interface RequestKey {
  key: string;
  hash: string;
}

export interface Call<E extends Endpoint> {
  input: InputOf<E>;
  user: E["access"] extends "public" ? undefined : Caller;
  language: Language;
  requestKey: RequestKey | undefined;
  request: Request;
  response: Response;
}

export interface Route {
  endpoint: Endpoint;
  handle(
    call: Omit<Call<Endpoint>, "user"> & { user?: Caller },
  ): Promise<unknown>;
}

/** By the time `handle` runs, access is checked and the input is clean. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<OutputOf<E>>,
): Route {
  return { endpoint, handle };
}
