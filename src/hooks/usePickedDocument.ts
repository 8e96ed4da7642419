import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import type {PickedDocument} from '../platform/adapters';
import {discardFiles} from '../services/files/fileOperations';
import {useAction, type Action} from './useAction';

export interface DocumentSelection {
  pickedDocument: PickedDocument | null;
  pick: Action<void>;
  clear(): void;
}

/** Holds a picked file, and deletes its temporary copy when it is replaced or left. */
export function usePickedDocument(maxBytes: number): DocumentSelection {
  const {documentPicker, fileSystem} = useServices();
  const [pickedDocument, setPickedDocument] = useState<PickedDocument | null>(
    null,
  );
  const pick = useAction(
    () => documentPicker.pickDocument(maxBytes),
    picked => setPickedDocument(previous => picked ?? previous),
  );

  useEffect(() => {
    return () => {
      discardFiles(fileSystem, pickedDocument ? [pickedDocument.path] : []);
    };
  }, [fileSystem, pickedDocument]);

  return {pickedDocument, pick, clear: () => setPickedDocument(null)};
}
