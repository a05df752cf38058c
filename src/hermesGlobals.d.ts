// React Native's types omit these globals. Hermes has `btoa` and `TextEncoder`, and Expo installs
// the others before the entry point runs.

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
