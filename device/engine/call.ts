/** Carries one call to the Kotlin engine, as JSON text both ways. Calls may overlap. */
export type EngineTransport = (name: string, argumentsJson: string) => Promise<string>;

export type EngineCall = <Result>(name: string, args: object) => Promise<Result>;

export const callThrough =
  (transport: EngineTransport): EngineCall =>
  async (name, args) =>
    JSON.parse(await transport(name, JSON.stringify(args)));
