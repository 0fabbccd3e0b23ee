/** A phone's camera decodes by itself. */
export const prepareQrDecoder = async (): Promise<void> => {};
