import { z } from "zod";
import { KIB } from "../limits";
import { noInput, route } from "../route";

/** Enough for an offer that carries every track of a full room. */
const SDP_CHARS = 512 * KIB;

export const descriptionSchema = z.object({
  type: z.enum(["offer", "answer"]),
  sdp: z.string().max(SDP_CHARS),
});
export type Description = z.infer<typeof descriptionSchema>;

export const candidateSchema = z.object({
  candidate: z.string().max(KIB),
  sdpMid: z.string().max(32).nullish(),
  sdpMLineIndex: z.number().int().min(0).nullish(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string().optional(),
  credential: z.string().optional(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

export const webrtcRoutes = {
  getIceServers: route({
    method: "GET",
    path: "/ice-servers",
    summary: "The operator's STUN and TURN servers, with passing credentials",
    input: noInput,
    answer: z.object({ iceServers: z.array(iceServerSchema) }),
  }),
};
