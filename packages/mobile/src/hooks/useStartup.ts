import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/DependencyContext';
import { loadServices, startServices } from '../services/lifecycle';

interface Startup {
  status: 'pending' | 'error' | 'success';
  retryStartup: () => void;
}

export function useStartup(): Startup {
  const services = useServices();
  const { status, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => loadServices(services).then(() => null),
  });

  useEffect(() => {
    if (status === 'success') {
      return startServices(services);
    }
  }, [services, status]);

  return { status, retryStartup: () => void refetch() };
}
