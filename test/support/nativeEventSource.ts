import { EventEmitter } from "node:events";

/** The listener API of an Expo module or shared object. A test calls `emit` in place of the native code. */
export class NativeEventSource {
  private readonly emitter = new EventEmitter();

  addListener(eventName: string, listener: (event: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  removeAllListeners(eventName: string) {
    this.emitter.removeAllListeners(eventName);
  }

  emit(eventName: string, event?: unknown) {
    this.emitter.emit(eventName, event);
  }
}
