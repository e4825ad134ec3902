import { useContext } from 'react';
import { ServicesContext } from '../context/ServicesContext.js';

/** @returns {ReturnType<typeof import('../services/index.js').createServices>} */
export function useServices() {
  return useContext(ServicesContext);
}
