export const parseHex = (hex) => Uint8Array.from(Buffer.from(hex, "hex"));
export const formatHex = (bytes) => bytes && Buffer.from(bytes).toString("hex");
export const encodeText = (text) => Buffer.from(text).toString("hex");
