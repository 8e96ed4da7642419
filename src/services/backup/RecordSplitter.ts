import {latin1fromString} from '@exodus/bytes/single-byte.js';
import {utf8toString} from '@exodus/bytes/utf8.js';
import {BACKUP_LIMITS, BackupFileError} from '../../models/backup';

/**
 * A member of the top-level object. An array arrives as one entry of type
 * `arrayStart`, followed by its elements in any number of entries.
 */
export type JsonEntry =
  | {type: 'value'; key: string; value: unknown}
  | {type: 'arrayStart'; key: string}
  | {type: 'elements'; key: string; elements: unknown[]};

type State =
  | 'start'
  | 'firstKey'
  | 'key'
  | 'colon'
  | 'value'
  | 'afterValue'
  | 'firstElement'
  | 'element'
  | 'afterElement'
  | 'end';

/** The punctuation that each state accepts, and the state that follows it. */
const TRANSITIONS: Partial<Record<State, Partial<Record<string, State>>>> = {
  start: {'{': 'firstKey'},
  firstKey: {'}': 'end'},
  colon: {':': 'value'},
  value: {'[': 'firstElement'},
  afterValue: {',': 'key', '}': 'end'},
  firstElement: {']': 'afterValue'},
  afterElement: {',': 'element', ']': 'afterValue'},
};

const UTF8_BYTE_ORDER_MARK = '\u00ef\u00bb\u00bf';
const INCOMPLETE = -1;
/** About 200 records, few enough for the screen to update between entries. */
const MAX_RUN_LENGTH = 64 * 1024;

function findPattern(pattern: RegExp, text: string, start: number): number {
  pattern.lastIndex = start;
  return pattern.test(text) ? pattern.lastIndex - 1 : INCOMPLETE;
}

const NON_WHITESPACE = /[^ \t\r\n]/g;
const QUOTE_OR_BRACKET = /["{}[\]]/g;
const LITERAL_END = /[,}\] \t\r\n]/g;

function findStringEnd(text: string, start: number): number {
  for (
    let index = text.indexOf('"', start + 1);
    index !== -1;
    index = text.indexOf('"', index + 1)
  ) {
    let backslashCount = 0;
    while (text[index - 1 - backslashCount] === '\\') {
      backslashCount++;
    }
    if (backslashCount % 2 === 0) {
      return index + 1;
    }
  }
  return INCOMPLETE;
}

/** Finds only the extent of the value at `start`; JSON.parse checks its syntax. */
function findValueEnd(text: string, start: number): number {
  if (!'"{['.includes(text[start])) {
    return findPattern(LITERAL_END, text, start);
  }
  let depth = 0;
  let index = start;
  do {
    index = findPattern(QUOTE_OR_BRACKET, text, index);
    if (index === INCOMPLETE) {
      return INCOMPLETE;
    }
    if (text[index] === '"') {
      index = findStringEnd(text, index);
    } else {
      depth += '{['.includes(text[index]) ? 1 : -1;
      index++;
    }
  } while (depth > 0 && index !== INCOMPLETE);
  return index;
}

/** Returns undefined, which no JSON text yields, if `bytes` is not valid. */
function parseJson(bytes: string): unknown {
  // Native, and so several times faster than a regular expression.
  const isAscii = new TextEncoder().encode(bytes).length === bytes.length;
  try {
    return JSON.parse(isAscii ? bytes : utf8toString(latin1fromString(bytes)));
  } catch {
    return undefined;
  }
}

/**
 * Splits a JSON object of large arrays into values for JSON.parse, so that
 * memory depends on the largest record and not on the file. Input is UTF-8
 * as a binary string, one character a byte, as `atob` returns it.
 */
export class RecordSplitter {
  private buffer = '';
  private position = 0;
  private state: State = 'start';
  private key = '';
  private unconsumedLength = 0;
  /** Before this position, elements are read one by one. */
  private nextRunPosition = 0;

  push(bytes: string): JsonEntry[] {
    this.buffer += bytes;
    // Scanning an unfinished record again only after the buffer has doubled
    // keeps the total work linear.
    const minimumLength = Math.max(
      2 * this.unconsumedLength,
      UTF8_BYTE_ORDER_MARK.length,
    );
    return this.buffer.length < minimumLength ? [] : this.consumeBuffer();
  }

  /** Returns the last entries, or throws if the document is incomplete. */
  finish(): JsonEntry[] {
    const entries = this.consumeBuffer();
    if (this.state !== 'end') {
      throw new BackupFileError({
        code: this.state === 'start' ? 'notBackup' : 'truncated',
      });
    }
    return entries;
  }

  private consumeBuffer(): JsonEntry[] {
    const entries: JsonEntry[] = [];
    const hasMark =
      this.state === 'start' && this.buffer.startsWith(UTF8_BYTE_ORDER_MARK);
    this.position = hasMark ? UTF8_BYTE_ORDER_MARK.length : 0;

    this.nextRunPosition = 0;

    let hasProgressed = true;
    while (hasProgressed) {
      hasProgressed =
        this.skipWhitespace() &&
        (this.consumePunctuation(entries) ||
          this.consumeElementRun(entries) ||
          this.consumeValue(entries));
    }

    this.buffer = this.buffer.slice(this.position);
    this.unconsumedLength = this.buffer.length;
    if (this.unconsumedLength > BACKUP_LIMITS.recordBytes) {
      throw new BackupFileError({code: 'recordTooLarge'});
    }
    return entries;
  }

  /** Returns false at the end of the buffer. */
  private skipWhitespace(): boolean {
    const index = findPattern(NON_WHITESPACE, this.buffer, this.position);
    this.position = index === INCOMPLETE ? this.buffer.length : index;
    return index !== INCOMPLETE;
  }

  private consumePunctuation(entries: JsonEntry[]): boolean {
    const nextState = TRANSITIONS[this.state]?.[this.buffer[this.position]];
    if (!nextState) {
      return false;
    }
    if (nextState === 'firstElement') {
      entries.push({type: 'arrayStart', key: this.key});
    }
    this.state = nextState;
    this.position++;
    return true;
  }

  private isAtElement(): boolean {
    return this.state === 'firstElement' || this.state === 'element';
  }

  /**
   * Parses many records in one call, by guessing that the last brace before
   * the next bracket ends one. JSON.parse accepts only a correct guess.
   */
  private consumeElementRun(entries: JsonEntry[]): boolean {
    const {buffer, position, key} = this;
    if (!this.isAtElement() || position < this.nextRunPosition) {
      return false;
    }
    const [candidate] = buffer
      .slice(position, position + MAX_RUN_LENGTH)
      .split(']', 1);
    this.nextRunPosition = position + candidate.length;
    const run = candidate.slice(0, candidate.lastIndexOf('}') + 1);
    const elements = run === '' ? undefined : parseJson(`[${run}]`);
    if (!Array.isArray(elements)) {
      return false;
    }
    entries.push({type: 'elements', key, elements});
    this.position += run.length;
    this.state = 'afterElement';
    return true;
  }

  /** Returns false if the value continues beyond the buffer. */
  private consumeValue(entries: JsonEntry[]): boolean {
    const {buffer, position, state, key} = this;
    const isKey =
      (state === 'firstKey' || state === 'key') && buffer[position] === '"';
    const isElement = this.isAtElement();
    if (!isKey && !isElement && state !== 'value') {
      throw new BackupFileError({
        code: state === 'start' ? 'notBackup' : 'invalidJson',
      });
    }

    const end = findValueEnd(buffer, position);
    if (end === INCOMPLETE) {
      return false;
    }
    const value = parseJson(buffer.slice(position, end));
    if (value === undefined) {
      throw new BackupFileError({code: 'invalidJson'});
    }
    this.position = end;

    if (isKey) {
      this.key = value as string;
      this.state = 'colon';
    } else if (isElement) {
      entries.push({type: 'elements', key, elements: [value]});
      this.state = 'afterElement';
    } else {
      entries.push({type: 'value', key, value});
      this.state = 'afterValue';
    }
    return true;
  }
}
