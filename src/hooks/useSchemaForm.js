import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** Returns a form that validates with the `schema` of its server action. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
