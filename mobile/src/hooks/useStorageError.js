import { useQuery } from '@tanstack/react-query'
import { database } from '@/src/services/storage/database'

/** Why nothing can be saved on this device, or null. */
export const useStorageError = () =>
  useQuery({
    queryKey: ['storage'],
    queryFn: () => database.read(() => true),
    staleTime: 'static',
    retryOnMount: false,
  }).error
