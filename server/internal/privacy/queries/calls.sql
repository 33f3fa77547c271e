SELECT id, started_at AS sort_time, json_build_object(
    'id', id,
    'contactId', contact_id,
    'phoneE164', phone_e164,
    'extension', extension,
    'direction', direction,
    'methodology', methodology,
    'state', state,
    'startedAt', started_at,
    'endedAt', ended_at,
    'durationSec', duration_sec,
    'endReason', end_reason,
    'failureReason', failure_reason,
    'outcome', outcome,
    'transcript', ARRAY(
        SELECT json_build_object('speaker', speaker, 'startMs', start_ms, 'endMs', end_ms, 'text', text)
        FROM transcript_segments WHERE call_id = batch.id ORDER BY start_ms
    ),
    'analysis', (
        SELECT json_build_object(
            'focus', focus,
            'landed', landed,
            'refine', refine,
            'objections', ARRAY(
                SELECT json_build_object(
                    'type', type, 'quote', quote, 'suggestedResponse', suggested_response, 'startMs', start_ms
                )
                FROM objections WHERE call_id = batch.id ORDER BY start_ms
            ),
            'nextSteps', next_steps,
            'dealFacts', ARRAY(
                SELECT json_build_object('kind', kind, 'text', text, 'startMs', start_ms)
                FROM deal_facts WHERE call_id = batch.id ORDER BY start_ms
            ),
            'methodologyCoverage', ARRAY(
                SELECT json_build_object('element', element, 'startMs', start_ms)
                FROM methodology_coverages WHERE call_id = batch.id ORDER BY start_ms
            ),
            'summaryBullets', summary_bullets,
            'followUpDraft', follow_up_draft,
            'followUpEdited', follow_up_edited,
            'modelVersion', model_version,
            'createdAt', analyses.created_at
        )
        FROM analyses WHERE call_id = batch.id
    ),
    'scorecard', (
        SELECT json_build_object(
            'talkRatio', talk_ratio,
            'questionCount', question_count,
            'openQuestionRatio', open_question_ratio,
            'questionQuality', question_quality,
            'commitmentLanguage', commitment_language,
            'longestMonologueSec', longest_monologue_sec,
            'repWordsPerMinute', rep_words_per_minute,
            'interruptionCount', interruption_count,
            'responseLatencyMs', response_latency_ms,
            'overall', overall
        )
        FROM scorecards WHERE call_id = batch.id
    )
) AS document
FROM (
    SELECT * FROM calls
    WHERE owner_id = ? AND (started_at, id) > (?, ?)
    ORDER BY started_at, id LIMIT ?
) AS batch
ORDER BY started_at, id
