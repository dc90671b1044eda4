import type { Rate } from "@bandstand/protocol";
import type { Redis } from "ioredis";
import { chunksOf } from "../collections";
import { connectRedis, orBusy } from "./redis";
import type { SharedState } from "./shared-state";

// Time is Redis's own, so that the nodes' clocks need not agree.
const NOW = `
  local time = redis.call('time')
  local now = time[1] * 1000 + math.floor(time[2] / 1000)`;

// A key is a hash of values and a sorted set of their deadlines.
const ON_FIELDS = `${NOW}
  local values, deadlines, field = KEYS[1], KEYS[2], ARGV[1]
  local function remove(name)
    redis.call('hdel', values, name)
    redis.call('zrem', deadlines, name)
  end
  local function put()
    redis.call('hset', values, field, ARGV[2])
    redis.call('zadd', deadlines, now + ARGV[3], field)
    local last = redis.call('zrange', deadlines, -1, -1, 'withscores')[2]
    redis.call('pexpireat', values, last)
    redis.call('pexpireat', deadlines, last)
    return 1
  end
  for _, name in ipairs(redis.call('zrangebyscore', deadlines, 0, now)) do
    remove(name)
  end`;

const SCRIPTS = {
  getField: `${ON_FIELDS} return redis.call('hget', values, field)`,
  getFields: `${ON_FIELDS} return redis.call('hgetall', values)`,
  setField: `${ON_FIELDS} return put()`,
  claimField: `${ON_FIELDS}
    return redis.call('hexists', values, field) == 0 and put() or 0`,
  takeField: `${ON_FIELDS}
    local value = redis.call('hget', values, field)
    remove(field)
    return value`,
  // A bucket is the time at which it will have earned everything back.
  spendTokens: `${NOW}
    local costMs, burstMs = ARGV[1], ARGV[2]
    local owedMs = math.max(0, (redis.call('get', KEYS[1]) or 0) - now) + costMs
    if owedMs - burstMs > 0 then return math.ceil(owedMs - burstMs) end
    redis.call('set', KEYS[1], now + owedMs, 'px', math.max(1, math.ceil(owedMs)))
    return 0`,
};
type Script = keyof typeof SCRIPTS;
type Value = string | number;
type Scripted = Record<Script, (...values: Value[]) => Promise<unknown>>;

/** The shared state of a host with several nodes. Each call is one script, and so atomic. */
export class RedisState implements SharedState {
  private constructor(private readonly redis: Redis & Scripted) {}

  static async open(url: string): Promise<RedisState> {
    const redis = await connectRedis(url);
    for (const [name, lua] of Object.entries(SCRIPTS))
      redis.defineCommand(name, { numberOfKeys: 2, lua });
    return new RedisState(redis as Redis & Scripted);
  }

  get(key: string, field: string): Promise<string | undefined> {
    return this.run("getField", key, field);
  }

  async getAll(key: string): Promise<Map<string, string>> {
    const flat = await this.run<string[]>("getFields", key);
    return new Map(chunksOf(flat, 2) as Iterable<[string, string]>);
  }

  async set(
    key: string,
    field: string,
    value: string,
    lifeMs: number,
  ): Promise<void> {
    await this.run("setField", key, field, value, Math.ceil(lifeMs));
  }

  async claim(
    key: string,
    field: string,
    value: string,
    lifeMs: number,
  ): Promise<boolean> {
    const ms = Math.ceil(lifeMs);
    return (await this.run("claimField", key, field, value, ms)) === 1;
  }

  take(key: string, field: string): Promise<string | undefined> {
    return this.run("takeField", key, field);
  }

  spend(key: string, rate: Rate, amount: number): Promise<number> {
    const msEach = rate.periodMs / rate.count;
    return this.run(
      "spendTokens",
      `rate:${key}`,
      amount * msEach,
      rate.burst * msEach,
    );
  }

  close(): void {
    this.redis.disconnect();
  }

  private async run<T>(script: Script, key: string, ...values: Value[]) {
    const keys = [`bandstand:values:${key}`, `bandstand:deadlines:${key}`];
    const { redis } = this;
    return ((await orBusy(redis, redis[script](...keys, ...values))) ??
      undefined) as T;
  }
}
