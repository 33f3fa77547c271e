SELECT id, created_at AS sort_time, json_build_object(
    'id', id,
    'name', name,
    'company', company,
    'phoneE164', phone_e164,
    'extension', extension,
    'email', email,
    'notes', notes,
    'createdAt', created_at,
    'updatedAt', updated_at,
    'discProfile', (
        SELECT json_build_object(
            'd', d, 'i', i, 's', s, 'c', c,
            'primary', primary_type,
            'confidence', confidence,
            'phrases', phrases,
            'basedOnCallIds', based_on_call_ids
        )
        FROM disc_profiles WHERE contact_id = batch.id
    )
) AS document
FROM (
    SELECT * FROM contacts
    WHERE owner_id = ? AND (created_at, id) > (?, ?)
    ORDER BY created_at, id LIMIT ?
) AS batch
ORDER BY created_at, id
