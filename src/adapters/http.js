import axios from 'axios';

// React Native would otherwise keep and return any cookie that a proxy sets.
export const http = axios.create({ withCredentials: false });
