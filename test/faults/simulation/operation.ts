import {
  selectAccessStage,
  type AccessStage,
} from '../../../frontend/services/access/deviceStatus';
import type { Phone } from './phone';
import type { World } from './world';

/** One kind of step. It must take all of its randomness from `world.random`. */
export interface Operation {
  name: string;
  /** The probability of being chosen, relative to the other enabled operations. */
  weight: number;
  /** True for an operation that ends a fault. These also run before the final checks. */
  isRecovery?: boolean;
  isEnabled?(phone: Phone, world: World): boolean;
  /** Must not wait for a phone's request or storage, which only later steps complete. */
  run(phone: Phone, world: World): Promise<void> | void;
}

export function acceptsInput({ app }: Phone, stage: AccessStage): boolean {
  return !app.isKilled && !app.isBusy && selectAccessStage(app.store.getState()) === stage;
}

/** Defines an action of the signed-in user. Its `run` continues during later steps. */
export function defineUserAction({ name, weight, isEnabled, run }: Operation): Operation {
  async function runAction(phone: Phone, world: World): Promise<void> {
    const { app } = phone;
    app.isBusy = true;
    try {
      await run(phone, world);
    } catch (error) {
      const isExpected =
        app.isKilled || phone.storage.isFull || app.store.getState().signedInUserId === null;
      if (!isExpected) world.violations.push(`"${name}" failed without a fault: ${error}`);
    } finally {
      app.isBusy = false;
    }
  }

  return {
    name: `worker: ${name}`,
    weight,
    isEnabled: (phone, world) =>
      acceptsInput(phone, 'SignedIn') && (isEnabled?.(phone, world) ?? true),
    run: (phone, world) => void runAction(phone, world),
  };
}
