import { writeFileSync } from "node:fs";
import { generateOpenApi } from "../openapi.js";
import { inProject } from "../server/environment.js";

writeFileSync(inProject("docs/openapi.json"), generateOpenApi());
