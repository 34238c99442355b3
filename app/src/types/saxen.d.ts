/** The part of saxen that the app uses. It ships no types. */
declare module 'saxen' {
  export type Decode = (raw: string) => string;

  export class Parser {
    on(
      event: 'openTag',
      handler: (name: string, attributes: () => Record<string, string>, decode: Decode) => void,
    ): this;
    on(event: 'text' | 'cdata' | 'closeTag', handler: (raw: string, decode: Decode) => void): this;
    write(xml: string): this;
    end(): void;
  }
}
