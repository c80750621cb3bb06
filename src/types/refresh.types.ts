/** `pending`: no answer is possible now, and a later retry is automatic. `error`: the request failed. */
export type RequestFailure = 'pending' | 'error';

export type RequestOutcome<Value> = { value: Value } | { failure: RequestFailure };

/** Sends a request to the ministry if the connection and the API key allow it. Never rejects. */
export interface RequestGate {
  canSendRequests: () => boolean;
  sendRequest: <Value>(request: (apiKey: string) => Promise<Value>) => Promise<RequestOutcome<Value>>;
}
