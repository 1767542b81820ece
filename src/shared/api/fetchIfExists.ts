import { getErrorCode } from './ApiError';

/** Resolves to the one fetched record, or to none when the server answers `not_found`. */
export async function fetchIfExists<Result>(fetchRecord: () => Promise<Result>): Promise<Result[]> {
  try {
    return [await fetchRecord()];
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return [];
    }
    throw error;
  }
}
