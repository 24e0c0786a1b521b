import { act, renderHook } from '@testing-library/react-native';
import { object, string } from 'yup';
import { ApiError } from '../../../src/protocol/ApiError';
import { useForm } from '../../../src/ui/hooks/useForm';

const initialValues = { name: 'Pump', actions: [{ durationMin: '0' }] };

async function submitWithProblem(problem, options = {}) {
  const onSubmit = () => Promise.reject(new ApiError({ status: 400, detail: '', ...problem }));
  const { result } = renderHook(() => useForm({ initialValues, onSubmit, ...options }));
  await act(() => result.current.submitForm());
  return result;
}

function buildValidationProblem(path) {
  return { code: 'validation_failed', errors: [{ path, code: 'too_small', message: '' }] };
}

test('hides validation errors until the first submit', async () => {
  const validationSchema = object({ name: string().required('Name is required') });
  const { result } = renderHook(() => useForm({ initialValues, validationSchema, onSubmit() {} }));

  await act(async () => result.current.bindField('name').onChangeText(''));
  expect(result.current.getError('name')).toBeUndefined();

  await act(() => result.current.submitForm());
  expect(result.current.getError('name')).toBe('Name is required');
});

test('shows a nested server error at its row', async () => {
  const form = await submitWithProblem(buildValidationProblem('actions.0.durationMin'));

  expect(form.current.getError('actions.0')).toBe('Check this value');
  expect(form.current.formError).toBeUndefined();
});

test('clears a server error when its field is edited', async () => {
  const form = await submitWithProblem(buildValidationProblem('name'));

  await act(async () => form.current.bindField('name').onChangeText('North Pump'));

  expect(form.current.getError('name')).toBeUndefined();
});

test('shows an error for a field that the form lacks as the form error', async () => {
  const form = await submitWithProblem(buildValidationProblem('siteId'));

  expect(form.current.formError).toMatch(/isn't valid/);
});

test('shows a 403 as the role error', async () => {
  const form = await submitWithProblem({ status: 403, code: 'role_required' });

  expect(form.current.formError).toMatch(/Your role on this site/);
});
