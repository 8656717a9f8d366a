import { useServices } from '../context/ServicesContext';
import type { Task } from '../types/records';
import { useDispatch } from './useDispatch';

export function useSetTaskDone(): (task: Task, done: boolean) => void {
  const { haptics } = useServices();
  const dispatch = useDispatch();
  return (task, done) => {
    haptics.trigger('selection');
    dispatch({
      type: 'updateTask',
      decisionId: task.decisionId,
      taskId: task.id,
      done,
    });
  };
}
