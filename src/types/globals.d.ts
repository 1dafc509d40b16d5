// Hermes provides these globals; React Native's types do not declare them.

declare class TextDecoder {
  constructor(label?: string, options?: { fatal?: boolean });
  decode(bytes?: ArrayBuffer | ArrayBufferView, options?: { stream?: boolean }): string;
}

declare function atob(base64: string): string;
declare function btoa(binaryText: string): string;

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
