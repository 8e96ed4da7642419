import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {deleteUnreferencedPhotos} from '../services/photos/deleteUnreferencedPhotos';
import {
  discardItemDraft,
  readItemDraft,
  type ItemDraft,
} from '../services/photos/itemDraft';
import {QUERY_KEYS} from './queryClient';

/** The draft that an earlier launch left, or null. */
export function useItemDraft(): UseQueryResult<ItemDraft | null> {
  const {fileSystem} = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.itemDraft,
    queryFn: () => readItemDraft(fileSystem),
  });
}

/** Returns a function that deletes the draft, and those of `fileUris` that no item saved. */
export function useDiscardDraft(): (fileUris: string[]) => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return async fileUris => {
    queryClient.setQueryData(QUERY_KEYS.itemDraft, null);
    await discardItemDraft(services.fileSystem);
    // The clean-up at start-up tries again.
    await deleteUnreferencedPhotos(services, fileUris).catch(() => {});
  };
}
