import { z } from "zod";

const refusalSchema = z.object({ details: z.object({ reason: z.string() }) });
const firebaseErrorSchema = z.object({ code: z.string() });

/** A failure that the app itself detected. `reason` is a key of the `errors` strings. */
export class AppError extends Error {
  constructor(
    readonly reason: string,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the server's refusal reason, else an `AppError`'s reason, else Firebase's error code. */
export function getErrorReason(error: unknown): string | undefined {
  if (error instanceof AppError) return error.reason;
  return (
    refusalSchema.safeParse(error).data?.details.reason ??
    firebaseErrorSchema.safeParse(error).data?.code
  );
}

/** Rejects with reason `timeout` unless `promise` settles within `timeoutMs`. */
export async function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError("timeout", `No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
