/** A phone's decoder is built in. Only browsers have one to load. */
export function prepareQrDecoder() {}
