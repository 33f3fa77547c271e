package worker

import "ringside/server/internal/jobs"

func (w *Worker) registerCallTasks() {
	w.registerTask(jobs.TranscribePart, w.Analysis.TranscribePart)
	w.registerTask(jobs.AnalyseWindow, w.Analysis.AnalyseWindow)
	w.registerTask(jobs.AnalyseCall, w.Analysis.AnalyseCall)
	w.registerTask(jobs.BuildPlayback, w.Analysis.BuildPlayback)
	w.registerTask(jobs.PurgeStorage, w.Calls.PurgeStorage)

	w.registerSweep("stalled_call_tasks", w.Analysis.EnqueueStalledTasks)
	w.registerSweep("orphaned_calls", w.Calls.RecoverOrphanedCalls)
	w.registerSweep("storage_purges", w.Calls.EnqueueDuePurges)
	w.registerSweep("recording_retention", w.Calls.ExpireRecordings)
}
