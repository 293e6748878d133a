import type { RefusalCode } from '@stillgrass/contract/refusal';

/** No usable answer came from our server. Saved data may stand in, and trying again may help. */
export class UnreachableError extends Error {}

/** Our server understood the request and said no. */
export class RefusedError extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode) {
    super(code);
    this.code = code;
  }
}
