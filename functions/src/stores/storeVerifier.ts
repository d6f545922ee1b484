/** What a store said of one transaction, and when by the store's own clock. */
export type Statement = { transactionId: string; status: "active" | "refunded"; statedAt: Date };

export type Purchase = Statement & {
  /** Null for a purchase made outside the app, as with a promotional code. */
  accountToken: string | null;
  /** Set while the store waits to hear that the buyer has what they paid for. */
  confirmDelivery?: () => Promise<void>;
};

export type NoticeRequest = { body: unknown; authorization: string | undefined };

/** One app store, as the server sees it. A method rejects only when it is worth trying again. */
export interface StoreVerifier {
  checkReceipt(token: string): Promise<Purchase | "pending" | "invalid">;
  /** "irrelevant" is a genuine notice that changes nobody's access. */
  checkNotice(request: NoticeRequest): Promise<Statement | "irrelevant" | "invalid">;
}

/** By the `store` of a receipt. A store that is not here is refused. */
export type StoreVerifiers = ReadonlyMap<string, StoreVerifier>;
