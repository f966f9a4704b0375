import axios from 'axios';

export const http = axios.create({
  timeout: 30000,
  transitional: {clarifyTimeoutError: true},
  // React Native would otherwise keep cookies, by which a server could follow a user.
  withCredentials: false,
});
