import {useRef} from 'react';
import {useServices} from '../../../context/ServicesContext';
import {useDiscardDraft} from '../../../hooks/useItemDraft';
import {saveItemDraft} from '../../../services/photos/itemDraft';
import type {ItemFormValues} from '../../../validations/itemSchema';

export interface FormDraft {
  save(values: ItemFormValues): Promise<void>;
  /** Deletes this form's draft, and its photo files that no item saved. */
  release(): Promise<void>;
}

/** The draft file of one item form. `resumedValues` are those it started from. */
export function useFormDraft(
  itemId: string | null,
  resumedValues?: ItemFormValues,
): FormDraft {
  const {fileSystem} = useServices();
  const discardDraft = useDiscardDraft();
  // Every version, so that a photo that was added and removed is deleted too.
  const savedVersions = useRef(resumedValues ? [resumedValues] : []);

  return {
    save(values) {
      savedVersions.current.push(values);
      return saveItemDraft(fileSystem, {itemId, values});
    },
    async release() {
      const versions = savedVersions.current.splice(0);
      // Without a version, the file on disk belongs to another form.
      if (versions.length > 0) {
        await discardDraft(
          versions.flatMap(({photos}) => photos.map(photo => photo.fileUri)),
        );
      }
    },
  };
}
