package worker

func (w *Worker) registerAccountTasks() {}
