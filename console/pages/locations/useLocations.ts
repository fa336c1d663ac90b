import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@/domain/api';
import type { WorkLocation } from '@/domain/company';
import { useResource } from '../../hooks/useResource';

/** All of the company's sites, archived ones included. */
export const useLocations = (): UseQueryResult<Page<WorkLocation>> => useResource('/admin/locations');
