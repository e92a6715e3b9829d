export function repeat<Value>(count: number, value: Value): Value[] {
  return Array.from({ length: count }, () => value);
}
