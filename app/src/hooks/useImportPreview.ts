import {useRef, useState} from 'react';
import {useSession} from '../context/SessionContext';
import {useToday} from '../context/TodayContext';
import {explain} from '../services/explain';
import {chooseFile} from '../services/files/chooseFile';
import {previewOf, type Preview} from '../services/import/preview';
import {Refusal, checkSize} from '../services/import/refusal';
import type {SheetChoices} from '../services/import/sheet/table';
import {sourceOfBytes, sourceOfText} from '../services/import/source';
import type {Source} from '../services/import/types';
import {spokenLanguage} from '../utils/words';

interface State {
  source?: Source;
  choices: SheetChoices;
  preview?: Preview;
  reading?: boolean;
  failure?: string;
}

export interface ImportPreview extends State {
  openFile: () => Promise<void>;
  openText: (text: string) => Promise<void>;
  choose: (choices: SheetChoices) => Promise<void>;
  fail: (error: unknown) => void;
  close: () => void;
}

const NOTHING: State = {choices: {}};

/** The file that is being looked at, and what importing it would do. */
export function useImportPreview(): ImportPreview {
  const {store, importLog} = useSession();
  const today = useToday();
  const [state, setState] = useState(NOTHING);
  /** Only the latest reading may show its result. */
  const latest = useRef(0);

  const fail = (error: unknown): void =>
    setState(before => ({
      ...before,
      reading: false,
      failure: error instanceof Refusal ? error.sentence : explain(error),
    }));

  async function show(load: () => Promise<Source>, choices: SheetChoices = {}): Promise<void> {
    const turn = ++latest.current;
    setState(before => ({...before, choices, reading: true, failure: undefined}));
    try {
      const source = await load();
      const here = {
        snapshot: store.getState(),
        history: importLog.getState(),
        now: new Date().toISOString(),
        today,
        deviceLanguage: spokenLanguage(),
      };
      const preview = await previewOf(source, choices, here);
      if (turn === latest.current) {
        setState({source, choices, preview});
      }
    } catch (error) {
      if (turn === latest.current) {
        fail(error);
      }
    }
  }

  return {
    ...state,
    fail,
    async openFile() {
      const file = await chooseFile().catch(fail);
      if (file) {
        setState(NOTHING);
        await show(async () => (checkSize(file.size), sourceOfBytes(await file.read())));
        await file.release();
      }
    },
    openText: text => show(() => sourceOfText(text)),
    choose: choices => show(async () => state.source!, choices),
    close() {
      latest.current++;
      setState(NOTHING);
    },
  };
}
