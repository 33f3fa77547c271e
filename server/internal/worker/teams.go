package worker

func (w *Worker) registerTeamTasks() {}
