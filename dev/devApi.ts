import axios from 'axios';
import type { Schemas } from '../src/shared/api/types';

export const API_BASE_URL = `${location.origin}/api`;

export async function createDevSession(phone: string): Promise<Schemas['SignInResult']> {
  const response = await axios.post<Schemas['SignInResult']>(`${API_BASE_URL}/dev/sessions`, {
    phone,
  });
  return response.data;
}

/** Returns the site's QR payload of `ageMinutes` ago. */
export async function getQrPayload(siteId: string, ageMinutes: number): Promise<string> {
  const response = await axios.get<{ payload: string }>(`${API_BASE_URL}/dev/qr-payload`, {
    params: { siteId, ageMinutes },
  });
  return response.data.payload;
}
