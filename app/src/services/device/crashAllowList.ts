import type {ErrorEvent, Exception, StackFrame} from '@sentry/react-native';
import {version} from '../../../package.json';
import {Failure} from '../failure';

const ERROR_TYPE = /^(\w*(Error|Exception)|Failure|Invariant Violation)$/;
const SCRIPT = /[\w.-]+\.(js|bundle|jsbundle)$/;
const FUNCTION_NAME = /^[\w$.<>]+$/;

/** A stack opens with the error's message, and the SDK reads a line such as "Flat 3/Elm Road" in it as a frame. */
function codeFrames({stacktrace, value: message = ''}: Exception): StackFrame[] {
  return (stacktrace?.frames ?? []).flatMap(({filename = '', function: name = '', lineno, colno}) => {
    const script = SCRIPT.exec(filename)?.[0];
    if (!script || lineno === undefined || message.includes(`${script}:${lineno}`)) {
      return [];
    }
    return {filename: `app:///${script}`, function: FUNCTION_NAME.test(name) ? name : '?', lineno, colno};
  });
}

/** Builds the report anew, so that nothing the SDK gathered goes out unless it is named here. */
export function allowListed(event: ErrorEvent, thrown: unknown): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: `return-visit-tracker@${version}`,
    exception: {
      values: event.exception?.values?.map(exception => ({
        type: ERROR_TYPE.test(exception.type ?? '') ? exception.type : 'Error',
        value: thrown instanceof Failure ? thrown.kind : undefined,
        stacktrace: {frames: codeFrames(exception)},
      })),
    },
  };
}
