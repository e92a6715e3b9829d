import type { Href } from 'expo-router';

export const NEW_SCRIPT_ID = 'new';

export function getScriptRoute(id: string): Href {
  return { pathname: '/script/[id]', params: { id } };
}

export function getCameraRoute(scriptId: string | null): Href {
  return { pathname: '/camera', params: scriptId === null ? {} : { scriptId } };
}

export function getTakeRoute(id: string): Href {
  return { pathname: '/take/[id]', params: { id } };
}
