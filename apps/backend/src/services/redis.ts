import { Refusal } from "@bandstand/protocol";
import { Redis } from "ioredis";

const ANSWER_WITHIN_MS = 5000;

/** While Redis is away, commands fail at once instead of piling up, and the connection keeps trying. */
export async function connectRedis(url: string): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResubscribe: false,
    socketTimeout: ANSWER_WITHIN_MS,
  });
  let reason = "";
  redis.on("error", ({ message }) => (reason = message));
  try {
    await redis.connect();
    return redis;
  } catch (cause) {
    redis.disconnect();
    throw new Error(`REDIS_URL cannot be reached: ${reason}`, { cause });
  }
}

/** An outage is `busy`, which clients retry. The bus logs it, once. */
export async function orBusy<T>(redis: Redis, command: Promise<T>): Promise<T> {
  try {
    return await command;
  } catch (error) {
    const isConnected = redis.status === "ready" && redis.stream.writable;
    throw isConnected ? error : new Refusal("busy");
  }
}
