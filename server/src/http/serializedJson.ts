/** A response body that is already JSON text. `Value` is the type that the text parses to. */
export class SerializedJson<Value> {
  declare readonly valueType: Value;

  constructor(readonly text: string) {}
}
