export interface TokenBucketLimit {
  burstCount: number;
  refillPerSec: number;
}

interface TokenBuckets {
  tryTakeToken(key: string, nowMs: number): boolean;
}

/** One bucket per key. Keys are certificate names, so their number is bounded by the inventory. */
export function createTokenBuckets({ burstCount, refillPerSec }: TokenBucketLimit): TokenBuckets {
  const buckets = new Map<string, { tokenCount: number; updatedMs: number }>();
  return {
    tryTakeToken(key, nowMs): boolean {
      const bucket = buckets.get(key) ?? { tokenCount: burstCount, updatedMs: nowMs };
      const refill = ((nowMs - bucket.updatedMs) / 1000) * refillPerSec;
      const tokenCount = Math.min(burstCount, bucket.tokenCount + refill);
      const hasToken = tokenCount >= 1;
      buckets.set(key, { tokenCount: hasToken ? tokenCount - 1 : tokenCount, updatedMs: nowMs });
      return hasToken;
    },
  };
}
