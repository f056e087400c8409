import * as z from "zod";
import { endpoint } from "./endpoint.js";

export const service = {
  health: endpoint("GET /health", "Whether the process is up", { access: "public" }),
  ready: endpoint("GET /ready", "Whether the process can take traffic", { access: "public" }),
  about: endpoint("GET /about", "The operator's contact address and sign-in providers", {
    access: "public",
    output: z.object({
      contact_email: z.string(),
      providers: z.array(z.object({ id: z.string(), name: z.string() })),
    }),
  }),
};
