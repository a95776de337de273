import { buildTodo } from '@/test/builders';

import { sortTodos } from './todos';

test('to-dos sort by due date, then undated, then done', () => {
  const expected = [
    buildTodo({ dueDate: '2027-03-01' }),
    buildTodo({ dueDate: '2027-04-01' }),
    buildTodo(),
    buildTodo({ dueDate: '2027-01-01', done: true }),
  ];
  expect(sortTodos(expected.toReversed())).toEqual(expected);
});
