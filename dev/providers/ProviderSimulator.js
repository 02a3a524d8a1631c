const { EventEmitter, once } = require('node:events');
const { setTimeout: sleep } = require('node:timers/promises');

const { CONVERSATIONS } = require('./content/conversations');

const REQUEST_DURATIONS_MS = {
  chat: 300,
  vision: 1500,
  moderation: 20,
  image: 2500,
  video: 8000,
  speech: 300,
  transcription: 400,
  cloning: 1500,
};
const CAPABILITIES = Object.keys(REQUEST_DURATIONS_MS);
const BEHAVIORS = ['normal', 'failed', 'blocked', 'slow', 'paused'];
const DEFAULT_TRANSCRIPT = CONVERSATIONS.lahore.ur.question;
const WORD_INTERVAL_MS = 30;
const SLOW_FACTOR = 8;
const PAUSE_FRACTION = 2 / 3;

function getOutcome(behavior) {
  return behavior === 'failed' || behavior === 'blocked' ? behavior : 'done';
}

/**
 * Decides how long each provider request takes and how it ends: `done`,
 * `failed` or `blocked`. The provider stand-in and the API stand-in share it.
 */
class ProviderSimulator {
  transcript = DEFAULT_TRANSCRIPT;
  /** While false, only requests that are set to `slow` take any time. */
  isPaced = false;
  #switches = new Map();
  #switchEvents = new EventEmitter().setMaxListeners(0);

  /**
   * Applies `behavior` to the next `count` requests of `capability`. A `paused`
   * request waits for the next call, whose `behavior` decides its outcome.
   */
  setBehavior(capability, behavior, { count = Infinity } = {}) {
    if (!CAPABILITIES.includes(capability) || !BEHAVIORS.includes(behavior)) {
      throw new RangeError(
        `Unknown capability "${capability}" or behavior "${behavior}"`,
      );
    }
    this.#switches.set(capability, { behavior, remainingCount: count });
    this.#switchEvents.emit(capability);
  }

  getBehavior(capability) {
    return this.#switches.get(capability)?.behavior ?? 'normal';
  }

  setTranscript(text) {
    this.transcript = text;
  }

  reset() {
    this.transcript = DEFAULT_TRANSCRIPT;
    CAPABILITIES.forEach(capability => this.setBehavior(capability, 'normal'));
  }

  /** Resolves with the outcome of one request, after its duration. */
  async runRequest(capability) {
    let behavior = this.#consumeBehavior(capability);
    if (behavior === 'paused') {
      behavior = await this.#waitForResume(capability);
    }
    await this.#delay(behavior, REQUEST_DURATIONS_MS[capability]);
    return getOutcome(behavior);
  }

  /** Passes `text` to `onText` word by word, and resolves with the outcome. */
  async streamText(capability, text, onText) {
    const words = text.match(/\S+\s*/g);
    const pauseIndex = Math.floor(words.length * PAUSE_FRACTION);
    let behavior = this.#consumeBehavior(capability);
    await this.#delay(behavior, REQUEST_DURATIONS_MS[capability]);

    for (const [wordIndex, word] of words.entries()) {
      if (behavior === 'paused' && wordIndex === pauseIndex) {
        behavior = await this.#waitForResume(capability);
      }
      if (getOutcome(behavior) !== 'done') {
        break;
      }
      onText(word);
      await this.#delay(behavior, WORD_INTERVAL_MS);
    }
    return getOutcome(behavior);
  }

  #consumeBehavior(capability) {
    const behavior = this.getBehavior(capability);
    const activeSwitch = this.#switches.get(capability);
    if (activeSwitch && --activeSwitch.remainingCount === 0) {
      this.#switches.delete(capability);
    }
    return behavior;
  }

  async #waitForResume(capability) {
    do {
      await once(this.#switchEvents, capability);
    } while (this.getBehavior(capability) === 'paused');
    return this.#consumeBehavior(capability);
  }

  async #delay(behavior, durationMs) {
    if (behavior === 'slow') {
      await sleep(durationMs * SLOW_FACTOR);
    } else if (this.isPaced) {
      await sleep(durationMs);
    }
  }
}

module.exports = { CAPABILITIES, ProviderSimulator };
