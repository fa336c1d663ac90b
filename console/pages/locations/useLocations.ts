import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@/domain/contract/api';
import type { WorkLocation } from '@/domain/company/company';
import { api } from '../../api/client';
import { useResource } from '../../hooks/useResource';

/** All of the company's sites, archived ones included. */
export const useLocations = (): UseQueryResult<Page<WorkLocation>> => useResource(api.locations.list, undefined);
