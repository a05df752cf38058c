// Hermes has these globals, and React Native's types omit them.

declare function atob(base64Text: string): string;
declare function btoa(binaryText: string): string;

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  decode(bytes: Uint8Array | ArrayBuffer): string;
}

declare namespace AbortSignal {
  function any(signals: AbortSignal[]): AbortSignal;
}
