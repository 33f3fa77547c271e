package worker

func (w *Worker) registerCallTasks() {}
