export const writeLogLine = line => console.warn(`[Dosewarden] ${line}`);
