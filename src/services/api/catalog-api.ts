import { catalogSchema, type Catalog } from '../../core/catalog';
import type { ApiClient } from './api-client';

/** The platform's HTTP cache revalidates the response with its ETag. */
export function fetchCatalog(api: ApiClient): Promise<Catalog> {
  return api.request(catalogSchema, { url: '/catalog' });
}
