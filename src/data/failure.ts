const TEMPORARY = ["offline", "busy", "signed_out", "storage_full"] as const;

export type FailureKind = (typeof TEMPORARY)[number] | "denied" | "not_found" | "refused";

/** What services throw, whatever library lies beneath them. */
export class Failure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, cause?: unknown) {
    super(kind, { cause });
    this.kind = kind;
  }

  /** Whether the same request may succeed later. */
  get isTemporary(): boolean {
    return TEMPORARY.some((kind) => kind === this.kind);
  }
}

export const failureKindOf = (error: unknown): FailureKind =>
  error instanceof Failure ? error.kind : "refused";
