import type * as Worklets from 'react-native-worklets';

import { native } from './state';

type AnyFunction = (...parameters: never[]) => unknown;

/** What the worklets Babel plugin attaches to a function. */
type Worklet = AnyFunction & { __closure: object; __initData: { code: string } };

/** From a function's proxy on a worklet runtime to the function on the JS thread. */
const remoteFunctions = new WeakMap<object, AnyFunction>();

export const scheduleOnRN: typeof Worklets.scheduleOnRN = (proxy, ...parameters) => {
  const target = remoteFunctions.get(proxy) ?? proxy;
  const copies: unknown[] = JSON.parse(JSON.stringify(parameters));
  setTimeout(() => Reflect.apply(target as AnyFunction, undefined, copies), native.sampleDelayMs);
};

class FakeSynchronizable<Value> implements Pick<Worklets.Synchronizable<Value>, 'getBlocking'> {
  constructor(private value: Value) {}

  getBlocking(): Value {
    return this.value;
  }

  setBlocking(value: Value): void {
    this.value = value;
  }
}

export function createSynchronizable<Value>(value: Value): FakeSynchronizable<Value> {
  return new FakeSynchronizable(value);
}

/**
 * Copies `value` as the library does between runtimes. A worklet is rebuilt from its source text
 * and captured values, any other function cannot be called, and native objects are shared.
 */
export function copyToRuntime<Value>(value: Value): Value {
  if (value === scheduleOnRN) return value;
  if (typeof value === 'function') {
    // `jest --coverage` makes every worklet capture its counter function.
    if (value.name.startsWith('cov_')) return value;
    return '__initData' in value ? rebuildWorklet(value as never) : createProxy(value as never);
  }
  if (value && Object.getPrototypeOf(value) === Object.prototype) {
    const entries = Object.entries(value).map(([key, member]) => [key, copyToRuntime(member)]);
    return Object.fromEntries(entries);
  }
  return value;
}

function rebuildWorklet<Value>(worklet: Value & Worklet): Value {
  const rebuilt = new Function(`return ${worklet.__initData.code}`)();
  return rebuilt.bind({ __closure: copyToRuntime(worklet.__closure) });
}

function createProxy<Value>(target: Value & AnyFunction): Value {
  const proxy = (): never => {
    throw new Error(`${target.name} is not a worklet, and a worklet called it.`);
  };
  remoteFunctions.set(proxy, target);
  return proxy as Value;
}
