import { writeFile } from "node:fs/promises";
import { openApiJson } from "./document";

void openApiJson().then((json) => writeFile("docs/openapi.json", json));
