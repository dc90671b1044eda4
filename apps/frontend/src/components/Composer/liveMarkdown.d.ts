// The input is imported as TypeScript source, which leaves out its large stock parser and names this.
declare const global: typeof globalThis;
