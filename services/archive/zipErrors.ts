/** `notZip` includes a zip whose end is cut off. `unsupported` is encryption or an unknown method. */
export type ZipErrorKind = 'notZip' | 'damaged' | 'unsupported' | 'tooLarge';

/** Callers map `kind` to a user message that names their kind of file. */
export class ZipError extends Error {
  readonly kind: ZipErrorKind;

  constructor(kind: ZipErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ZipError';
    this.kind = kind;
  }
}
