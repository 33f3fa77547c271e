package worker

func (w *Worker) registerDiscTasks() {}
